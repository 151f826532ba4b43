import type { Translation } from "@/utils/translates/types";

const en = {
  action: {
    add: "Add",
    import: "Import",
    export: "Export",
    save: "Save",
    confirm: "Confirm",
    cancel: "Cancel",
    delete: "Delete",
    overwrite: "Overwrite",
    undo: "Undo",
    back: "Back",
    close: "Close",
    clear: "Clear",
    open: "Open",
    ok: "OK",
    continue: "Continue",
  },
  field: {
    search: "Search",
    key: "Key",
    value: "Value",
    category: "Category",
    title: "Title",
    body: "Body",
    date: "Date",
    time: "Time",
    text: "Text",
    notes: "Notes",
    due: "Due",
    reminder: "Reminder",
    done: "Done",
  },
  editor: {
    discardQuestion: "Discard your changes?",
    discard: "Discard",
    changedElsewhere: "This changed after you opened it — overwrite?",
    pickDate: "Pick a day",
    pickTime: "Pick an hour",
    dateHint: "yyyy-MM-dd",
    timeHint: "HH:mm",
  },
  settings: {
    title: "Settings",
    privacy: "Everything stays on this device. No account, no tracking.",
  },
  crash: {
    title: "Something went wrong",
    detail: "Your saved data is untouched.",
    retry: "Try again",
    showDetails: "Show details",
  },
  problem: {
    required: "{{field}} is empty.",
    tooLong:
      "{{field}} is too long: {{length}} characters, and the limit is {{limit}}.",
    changedMeanwhile: "The data changed meanwhile. Check it and try again.",
  },
} as const;

const es: Translation<typeof en> = {
  action: {
    add: "Añadir",
    import: "Importar",
    export: "Exportar",
    save: "Guardar",
    confirm: "Confirmar",
    cancel: "Cancelar",
    delete: "Eliminar",
    overwrite: "Sobrescribir",
    undo: "Deshacer",
    back: "Atrás",
    close: "Cerrar",
    clear: "Borrar",
    open: "Abrir",
    ok: "Aceptar",
    continue: "Continuar",
  },
  field: {
    search: "Buscar",
    key: "Clave",
    value: "Valor",
    category: "Categoría",
    title: "Título",
    body: "Contenido",
    date: "Fecha",
    time: "Hora",
    text: "Texto",
    notes: "Notas",
    due: "Vence",
    reminder: "Recordatorio",
    done: "Hecha",
  },
  editor: {
    discardQuestion: "¿Descartar los cambios?",
    discard: "Descartar",
    changedElsewhere: "Esto cambió después de abrirlo. ¿Sobrescribir?",
    pickDate: "Elegir un día",
    pickTime: "Elegir en el reloj",
    dateHint: "aaaa-MM-dd",
    timeHint: "HH:mm",
  },
  settings: {
    title: "Ajustes",
    privacy: "Todo se queda en este dispositivo. Sin cuenta ni rastreo.",
  },
  crash: {
    title: "Algo salió mal",
    detail: "Tus datos guardados están intactos.",
    retry: "Reintentar",
    showDetails: "Ver detalles",
  },
  problem: {
    required: "Falta rellenar «{{field}}».",
    tooLong:
      "«{{field}}» tiene {{length}} caracteres, y el límite es {{limit}}.",
    changedMeanwhile:
      "Los datos cambiaron mientras tanto. Revísalos e inténtalo de nuevo.",
  },
};

/** What every screen shares. */
export const general = { en, es };
