import { createInstance } from "i18next";
import type { Problem } from "@/utils/functions/problem";
import { type Strings, stringsIn } from "@/utils/translates/strings";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: Strings };
  }
}

/** The app's own i18next instance. */
export const i18n = createInstance();
void i18n.init({
  lng: "en",
  fallbackLng: "en",
  initAsync: false,
  resources: {
    en: { translation: stringsIn("en") },
    es: { translation: stringsIn("es") },
  },
  // Nothing here becomes HTML, and escaping would garble "l'eau".
  interpolation: { escapeValue: false },
});

/** For code outside components, which use `useTranslation`. */
export const { t } = i18n;

/** The first of the device's languages that the app speaks. */
export const chooseLanguage = (
  deviceLanguages: readonly (string | null)[],
): "en" | "es" =>
  deviceLanguages.find((code) => code === "en" || code === "es") ?? "en";

/** A problem as a sentence for the user. */
export const describeProblem = ({
  code,
  field,
  section,
  limit,
  length,
  text,
}: Problem): string =>
  t(`problem.${code}`, {
    field: field ? t(`field.${field}`) : "",
    section: section ? t(`${section}.title`) : "",
    limit: limit?.toLocaleString(i18n.language) ?? "",
    length: length?.toLocaleString(i18n.language) ?? "",
    text: text ?? "",
  });
