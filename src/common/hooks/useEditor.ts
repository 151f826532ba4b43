import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { type DefaultValues, type FieldValues, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { findRecord } from "@/common/services/section/actions";
import type { Section } from "@/common/services/section/createSection";
import { absorbSecondTap } from "@/context/TapGuard";
import type { StoredRecord } from "@/core/records/types";
import { warnBeforeClosing } from "@/utils/services/browser/page";
import { ask } from "@/utils/services/feedback";

/** Makes a value that a picker or toggle sets count as an edit. */
export const AS_TYPED = { shouldDirty: true, shouldValidate: true };

/** A form that saves once at a time and asks before unsaved text is left. */
export const useEditor = <Form extends FieldValues>(
  initial: DefaultValues<Form>,
  save: (values: Form) => Promise<unknown>,
) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useForm<Form>({ defaultValues: initial, mode: "onChange" });
  const { isDirty } = form.formState;
  const isSettled = useRef(false);
  const isSaving = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    const question = {
      title: t("editor.discardQuestion"),
      confirmLabel: t("editor.discard"),
      isDestructive: true,
    };
    if (isSettled.current || (await ask(question)))
      navigation.dispatch(data.action);
  });
  useEffect(() => (isDirty ? warnBeforeClosing() : undefined), [isDirty]);

  const leave = () => {
    isSettled.current = true;
    absorbSecondTap();
    navigation.goBack();
  };
  const submit = (action: (values: Form) => Promise<unknown>) =>
    form.handleSubmit(async (values) => {
      if (isSaving.current || isSettled.current) return;
      isSaving.current = true;
      await action(values).finally(() => (isSaving.current = false));
    })();
  return {
    form,
    control: form.control,
    leave,
    submit,
    handleSave: () => submit(async (values) => (await save(values)) && leave()),
  };
};

/** The record as it was when its editor opened. */
export const useEditedRecord = <Item extends StoredRecord>(
  section: Section<Item>,
  id: string | undefined,
) => useState(() => findRecord(section.useStore.getState().records, id))[0];
