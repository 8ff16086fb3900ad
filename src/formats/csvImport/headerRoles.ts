import { foldText } from './normalizeName';

const HEADER_ROLES = ['title', 'day', 'start', 'end', 'time', 'duration', 'location', 'notes'] as const;

export type HeaderRole = (typeof HEADER_ROLES)[number];

/** Folded words, separated by spaces. */
const WORDS_BY_ROLE: Record<HeaderRole, string> = {
  title:
    'title subject course class lesson event activity module summary name fach titel kurs betreff matiere cours titre ' +
    'asignatura materia titulo curso disciplina corso vak przedmiot предмет 科目 课程 課程 과목',
  day: 'day days weekday date tag wochentag datum jour dia fecha data giorno dag dzien день дата 曜日 日付 星期 日期 요일 날짜',
  start: 'start starts begin begins from beginn von anfang debut inicio desde inizio van od начало 開始 开始 시작',
  end: 'end ends finish until to ende bis fin hasta fim termino fine einde eind tot koniec конец 終了 结束 종료',
  time: 'time times hour hours zeit uhrzeit heure horaire hora horario ora orario tijd godzina время 時間 时间 시간',
  duration: 'duration length dauer duree duracion duracao durata',
  location:
    'location room classroom venue place where raum ort salle lieu aula lugar sala local luogo lokaal аудитория кабинет ' +
    '教室 場所 地点 강의실 장소',
  notes: 'notes note description comment comments details remarks notizen beschreibung remarques notas descripcion',
};

/** The folded words of `header`, which can be in camel case. */
export const splitHeader = (header: string): string[] =>
  foldText(header.replace(/([a-z])([A-Z])/g, '$1 $2'))
    .split(/[\s\d_./:*()[\]#-]+/)
    .filter(Boolean);

/** The roles that the words of `header` suggest. "Start date" has two. */
export const findHeaderRoles = (header: string): HeaderRole[] => {
  const words = splitHeader(header);
  return HEADER_ROLES.filter((role) => WORDS_BY_ROLE[role].split(' ').some((word) => words.includes(word)));
};

/** Whether `header` is the word for `role` and nothing else: "Course", but not "Course code". */
export const isExactHeader = (header: string, role: HeaderRole): boolean =>
  WORDS_BY_ROLE[role].split(' ').includes(foldText(header));
