import type { Translation } from "@/utils/translates/types";

const en = {
  backup: {
    title: "Backup",
    never: "No backup yet. Only your own backups survive a lost device.",
    last: "Last backup: {{when}}",
    make: "Full backup",
    share: "Share a backup",
    done: "Backup made",
    failed: "No backup was made",
    keptQuestion: "Did you keep the backup?",
    keptDetail: "The app cannot see whether the file was saved or sent.",
    keptYes: "Yes, I kept it",
    keptNo: "No",
    partialQuestion: "Back up what could be read?",
    partialDetail:
      "{{section}} could not be read in full. Records in this backup: {{total}}.",
    reminder: "Monthly backup reminder",
    reminderHint: "At 10:00 on day {{day}} of each month.",
    day: "Day of month",
    reminderTitle: "Time for a backup",
    reminderBody: "Open Settings and tap Full backup.",
  },
  restore: {
    title: "Restore",
    invalid: "Not a valid backup file",
    madeAt: "Backup of {{when}}",
    sectionCount: "{{section}}: {{total}}",
    mode: "How to restore",
    merge: "Merge",
    mergeDetail:
      "{{added}} would be added, and {{replaced}} replaced by a newer version.",
    replace: "Replace",
    replaceDetail: "Everything now in the app is deleted first.",
    typeWord: "Type {{word}} to confirm",
    done: "Backup restored",
    record: "{{section}}, record {{number}}:",
    namedRecord: "{{section}}, record {{number}}, “{{name}}”:",
    unchanged: "Nothing was changed.",
  },
  safetyCopy: {
    question: "Restore lost records?",
    detail:
      "The device lost some of the app’s data. The app’s safety copy of {{when}} still has it. Records to bring back: {{total}}.",
    later: "Not now",
    held: "A safety copy from before the data was lost or damaged is on this device.",
    restore: "Restore the safety copy",
    save: "Save the safety copy",
    delete: "Delete the safety copy",
    deleteQuestion: "Delete the safety copy?",
    deleteDetail: "The lost records in it cannot be brought back afterwards.",
    unread: "The safety copy could not be read",
  },
  setAside: {
    held: "Damaged text was set aside. Save it as a file to look through it. Restore with Replace deletes it.",
    save: "Save the damaged text",
    notInBackup: "The damaged text that was set aside is not in it.",
  },
  storage: {
    couldNotSave: "Could not save",
    unreadable:
      "This section could not be read in full, so nothing in it will be changed. Close the app and open it again. If that does not help, make a Full backup of what is shown, then restore a backup with Replace.",
    damagedTitle: "Some saved data was damaged",
    damaged:
      "Part of {{section}} was damaged or missing. Every record that could be read was loaded. Merge a backup to get the rest back. Any damaged text can be saved from Settings.",
    blockedTitle: "The browser blocks this app’s storage",
    blocked:
      "Nothing can be loaded or saved. Allow cookies and site data for this address in the browser’s settings, then reload the page.",
  },
  problem: {
    fileTooLarge: "Too large: the limit is {{limit}} MB.",
    fileNotWritten:
      "The file could not be written. Check the free space, or try another place.",
    notABackup: "Choose a file that Full backup made.",
    backupCutOff: "The file is cut off or damaged.",
    laterBackup:
      "It was made by a later version of the app. Update the app first.",
    badField: "“{{text}}” is missing or not valid.",
    idTwice: "An earlier record has the same “id”.",
    backupTooLarge:
      "It would be over {{limit}} MB, too large to restore. Use Export in each section instead.",
    storageFull:
      "The app’s storage is full. Free some space on the device. In Expo Go on Android the limit is 6 MB.",
    storageFailed: "The device’s storage gave an error. Try again.",
    storageUnread:
      "Saved data could not be read, so nothing is written over it. Close the app and open it again.",
  },
} as const;

const es: Translation<typeof en> = {
  backup: {
    title: "Copia de seguridad",
    never:
      "Aún no hay copia. Si pierdes el dispositivo, solo quedarán tus propias copias.",
    last: "Última copia: {{when}}",
    make: "Copia completa",
    share: "Compartir una copia",
    done: "Copia hecha",
    failed: "No se hizo la copia",
    keptQuestion: "¿Guardaste la copia?",
    keptDetail: "La app no puede ver si el archivo se guardó o se envió.",
    keptYes: "Sí, la guardé",
    keptNo: "No",
    partialQuestion: "¿Copiar lo que se pudo leer?",
    partialDetail:
      "No se pudo leer entera la sección {{section}}. Registros en esta copia: {{total}}.",
    reminder: "Recordatorio mensual de copia",
    reminderHint: "A las 10:00 del día {{day}} de cada mes.",
    day: "Día del mes",
    reminderTitle: "Toca hacer una copia",
    reminderBody: "Abre Ajustes y toca Copia completa.",
  },
  restore: {
    title: "Restaurar",
    invalid: "No es una copia de seguridad válida",
    madeAt: "Copia del {{when}}",
    sectionCount: "{{section}}: {{total}}",
    mode: "Cómo restaurar",
    merge: "Combinar",
    mergeDetail:
      "Se añadirían: {{added}}. Se sustituirían por una versión más nueva: {{replaced}}.",
    replace: "Reemplazar",
    replaceDetail: "Antes se elimina todo lo que hay ahora en la app.",
    typeWord: "Escribe {{word}}",
    done: "Copia restaurada",
    record: "{{section}}, registro {{number}}:",
    namedRecord: "{{section}}, registro {{number}}, «{{name}}»:",
    unchanged: "No se cambió nada.",
  },
  safetyCopy: {
    question: "¿Recuperar los registros perdidos?",
    detail:
      "El dispositivo perdió datos de la app. Siguen en la copia interna del {{when}}. Registros que se recuperarían: {{total}}.",
    later: "Ahora no",
    held: "En este dispositivo hay una copia interna de antes de que los datos se perdieran o se dañaran.",
    restore: "Restaurar la copia interna",
    save: "Guardar la copia interna",
    delete: "Eliminar la copia interna",
    deleteQuestion: "¿Eliminar la copia interna?",
    deleteDetail:
      "Después no se podrán recuperar los registros perdidos que contiene.",
    unread: "No se pudo leer la copia interna",
  },
  setAside: {
    held: "Se apartó texto dañado. Guárdalo en un archivo para revisarlo. Restaurar con Reemplazar lo elimina.",
    save: "Guardar el texto dañado",
    notInBackup: "No incluye el texto dañado que se apartó.",
  },
  storage: {
    couldNotSave: "No se pudo guardar",
    unreadable:
      "Esta sección no se pudo leer entera, así que no se cambiará nada en ella. Cierra la app y vuelve a abrirla. Si no basta, haz una Copia completa de lo que se ve y restaura una copia con Reemplazar.",
    damagedTitle: "Algunos datos guardados estaban dañados",
    damaged:
      "Una parte de {{section}} estaba dañada o faltaba. Se cargaron todos los registros legibles. Combina una copia de seguridad para recuperar el resto. Si hay texto dañado, puedes guardarlo desde Ajustes.",
    blockedTitle: "El navegador bloquea los datos de esta app",
    blocked:
      "No se puede cargar ni guardar nada. Permite las cookies y los datos de este sitio en los ajustes del navegador y recarga la página.",
  },
  problem: {
    fileTooLarge: "Demasiado grande: el límite es {{limit}} MB.",
    fileNotWritten:
      "No se pudo escribir el archivo. Revisa el espacio libre o prueba en otro lugar.",
    notABackup: "Elige un archivo hecho con Copia completa.",
    backupCutOff: "El archivo está cortado o dañado.",
    laterBackup:
      "Se hizo con una versión posterior de la app. Actualízala primero.",
    badField: "Falta «{{text}}» o no es válido.",
    idTwice: "Un registro anterior tiene el mismo «id».",
    backupTooLarge:
      "Pasaría de {{limit}} MB, demasiado para restaurarla. Usa Exportar en cada sección.",
    storageFull:
      "El almacenamiento de la app está lleno. Libera espacio en el dispositivo. En Expo Go para Android el límite es 6 MB.",
    storageFailed:
      "El almacenamiento del dispositivo dio un error. Inténtalo de nuevo.",
    storageUnread:
      "No se pudieron leer datos guardados, así que no se escribe encima. Cierra la app y vuelve a abrirla.",
  },
};

/** Backups and storage. */
export const backup = { en, es };
