import type { Translation } from "@/utils/translates/types";

const en = {
  memories: {
    title: "Memories",
    count: "Memories: {{total}}",
    empty: "No memories yet — tap Add or Import.",
    deleteQuestion: "Delete this memory?",
    importHint:
      "One memory a line: the date as 2021-07-14, a tab, then the text.",
    new: "New memory",
    edit: "Edit memory",
  },
  todos: {
    title: "To-do",
    count: "Open: {{open}} · Total: {{total}}",
    empty: "No to-dos yet — tap Add or Import.",
    deleteQuestion: "Delete this to-do?",
    importHint:
      "One to-do a line: the time as 2027-03-01 09:00, a tab, then the title.",
    new: "New to-do",
    edit: "Edit to-do",
    overdue: "Overdue",
    today: "Today",
    upcoming: "Upcoming",
    done: "Done",
    markDone: "Done: {{title}}",
    hasReminder: "Reminder set",
  },
  reminders: {
    channel: "Reminders",
    none: "None",
    onTime: "On time",
    before: "{{minutes}} min before",
    passed: "Reminder time has passed.",
    dueAt: "Due {{due}}",
    failed: "Could not set the reminders",
    denied: "Notifications are off, so this reminder will not appear.",
    silent: "Notifications are silent, so this reminder will make no sound.",
    openSettings: "Open system settings",
    inexact: "This phone may show reminders up to an hour late.",
    allowExact: "Allow exact alarms",
    pageOnly: "In a browser, reminders appear only while this page is open.",
  },
  calendar: {
    title: "Device calendar",
    add: "Add to device calendar",
    syncHint: "A calendar that syncs to an account uploads this text.",
    failed: "Could not update the device calendar",
    open: "Open device calendar",
    notOpened: "No calendar app could be opened",
    unavailable: "The device calendar needs the installed phone app.",
  },
  problem: {
    badDate: "“{{text}}” is not a date. Write it as 2021-07-14.",
    ambiguousDate:
      "“{{text}}” is ambiguous: the day or the month could come first. Write it as 2021-07-14.",
    shortYear:
      "“{{text}}” is ambiguous: the year needs four digits, as in 2021-07-14.",
    badTime: "“{{text}}” is not a time. Write it as 09:30.",
    noTime: "“{{text}}” has no time. Write it as 2027-03-01 09:00.",
    badOffset: "“{{text}}” is not a reminder. Use 0, 10, 30, 60, 120 or none.",
    badStatus: "“{{text}}” is neither done nor open.",
    noCalendar: "This device has no calendar that can be written to.",
    calendarDenied: "Calendar access is off. Allow it in system settings.",
    calendarSilent: "The calendar did not answer. The app will try again.",
    calendarFailed: "Your change is saved here. The app will try again.",
  },
} as const;

const es: Translation<typeof en> = {
  memories: {
    title: "Recuerdos",
    count: "Recuerdos: {{total}}",
    empty: "Aún no hay recuerdos: toca Añadir o Importar.",
    deleteQuestion: "¿Eliminar este recuerdo?",
    importHint:
      "Un recuerdo por línea: la fecha como 2021-07-14, un tabulador y el texto.",
    new: "Nuevo recuerdo",
    edit: "Editar recuerdo",
  },
  todos: {
    title: "Tareas",
    count: "Pendientes: {{open}} · Total: {{total}}",
    empty: "Aún no hay tareas: toca Añadir o Importar.",
    deleteQuestion: "¿Eliminar esta tarea?",
    importHint:
      "Una tarea por línea: el momento como 2027-03-01 09:00, un tabulador y el título.",
    new: "Nueva tarea",
    edit: "Editar tarea",
    overdue: "Vencidas",
    today: "Hoy",
    upcoming: "Próximas",
    done: "Hechas",
    markDone: "Hecha: {{title}}",
    hasReminder: "Con recordatorio",
  },
  reminders: {
    channel: "Recordatorios",
    none: "Ninguno",
    onTime: "A la hora",
    before: "{{minutes}} min antes",
    passed: "La hora del recordatorio ya pasó.",
    dueAt: "Vence: {{due}}",
    failed: "No se pudieron programar los recordatorios",
    denied:
      "Las notificaciones están desactivadas, así que este recordatorio no aparecerá.",
    silent:
      "Las notificaciones están silenciadas, así que este recordatorio no sonará.",
    openSettings: "Abrir ajustes del sistema",
    inexact:
      "Este teléfono puede mostrar los recordatorios hasta una hora tarde.",
    allowExact: "Permitir alarmas exactas",
    pageOnly:
      "En un navegador, los recordatorios solo aparecen con esta página abierta.",
  },
  calendar: {
    title: "Calendario del dispositivo",
    add: "Añadir al calendario del dispositivo",
    syncHint: "Un calendario sincronizado con una cuenta sube este texto.",
    failed: "No se pudo actualizar el calendario",
    open: "Abrir el calendario",
    notOpened: "No se pudo abrir ninguna app de calendario",
    unavailable:
      "El calendario del dispositivo necesita la app instalada en el teléfono.",
  },
  problem: {
    badDate: "«{{text}}» no es una fecha. Escríbela como 2021-07-14.",
    ambiguousDate:
      "«{{text}}» es ambigua: puede ir primero el día o el mes. Escríbela como 2021-07-14.",
    shortYear:
      "«{{text}}» es ambigua: el año necesita cuatro cifras, como en 2021-07-14.",
    badTime: "«{{text}}» no es una hora. Escríbela como 09:30.",
    noTime: "«{{text}}» no tiene hora. Escríbela como 2027-03-01 09:00.",
    badOffset:
      "«{{text}}» no es un recordatorio. Usa 0, 10, 30, 60, 120 o none.",
    badStatus: "«{{text}}» no es done (hecha) ni open (pendiente).",
    noCalendar:
      "Este dispositivo no tiene ningún calendario en el que se pueda escribir.",
    calendarDenied:
      "No hay acceso al calendario. Permítelo en los ajustes del sistema.",
    calendarSilent: "El calendario no respondió. La app lo intentará de nuevo.",
    calendarFailed:
      "El cambio está guardado aquí. La app lo intentará de nuevo.",
  },
};

/** Memories, to-dos, reminders and the calendar. */
export const reminders = { en, es };
