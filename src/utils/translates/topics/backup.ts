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
  },
  storage: {
    couldNotSave: "Could not save",
    unreadable:
      "This section could not be read in full, so nothing in it will be changed. Close the app and open it again. If that does not help, export what is shown and restore a backup with Replace.",
    damagedTitle: "Some saved data was damaged",
    damaged:
      "The damaged part of {{section}} was set aside, and the rest was loaded. Merge a backup to get it back.",
  },
  problem: {
    fileTooLarge: "Too large: the limit is {{limit}} MB.",
    fileNotWritten:
      "The file could not be written. Check the free space, or try another place.",
    notABackup: "Nothing was changed. Choose a file that Full backup made.",
    storageFull:
      "The app’s storage is full. Free some space on the device. In Expo Go on Android the limit is 6 MB.",
    storageFailed: "The device’s storage gave an error. Try again.",
    storageUnread:
      "Saved data could not be read, so nothing is written over it. Close the app and open it again.",
    sectionUnread:
      "{{section}} could not be read in full. Use Export in the other sections to keep those.",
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
  },
  storage: {
    couldNotSave: "No se pudo guardar",
    unreadable:
      "Esta sección no se pudo leer entera, así que no se cambiará nada en ella. Cierra la app y vuelve a abrirla. Si no basta, exporta lo que se ve y restaura una copia con Reemplazar.",
    damagedTitle: "Algunos datos guardados estaban dañados",
    damaged:
      "La parte dañada de {{section}} se apartó y se cargó el resto. Combina una copia de seguridad para recuperarla.",
  },
  problem: {
    fileTooLarge: "Demasiado grande: el límite es {{limit}} MB.",
    fileNotWritten:
      "No se pudo escribir el archivo. Revisa el espacio libre o prueba en otro lugar.",
    notABackup: "No se cambió nada. Elige un archivo hecho con Copia completa.",
    storageFull:
      "El almacenamiento de la app está lleno. Libera espacio en el dispositivo. En Expo Go para Android el límite es 6 MB.",
    storageFailed:
      "El almacenamiento del dispositivo dio un error. Inténtalo de nuevo.",
    storageUnread:
      "No se pudieron leer datos guardados, así que no se escribe encima. Cierra la app y vuelve a abrirla.",
    sectionUnread:
      "No se pudo leer entera la sección {{section}}. Usa Exportar en las demás para conservarlas.",
  },
};

/** Backups and storage. */
export const backup = { en, es };
