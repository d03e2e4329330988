// The words in a date, in English, German, French, Spanish, Italian, Portuguese and Dutch.

const MONTHS = [
  'jan january januar janner janv janvier ene enero gen gennaio janeiro januari',
  'feb february februar fev fevr fevrier febrero febbraio fevereiro februari',
  'mar march marz mrz mars marzo marco mrt maart',
  'apr april avr avril abr abril aprile',
  'may mai mayo mag maggio maio mei',
  'jun june juni juin junio giu giugno junho',
  'jul july juli juil juillet julio lug luglio julho',
  'aug august aout ago agosto augustus',
  'sep sept september septembre septiembre set settembre setembro',
  'oct october okt oktober octobre octubre ott ottobre out outubro',
  'nov november novembre noviembre novembro',
  'dec december dez dezember decembre dic diciembre dicembre dezembro',
];

/** From 1. */
export const MONTH_BY_NAME = new Map(
  MONTHS.flatMap((names, index) => names.split(' ').map((name) => [name, index + 1] as const)),
);

/** Weekdays, joining words and the names of zones, which say nothing of which day it is. */
export const PADDING = new Set(
  `mon monday tue tues tuesday wed wednesday thu thur thurs thursday fri friday sat saturday sun
  sunday mo montag di dienstag mi mittwoch do donnerstag fr freitag sa samstag so sonntag lundi
  mardi mercredi jeudi vendredi samedi dimanche lunes martes miercoles jueves viernes sabado domingo
  st nd rd th of at um er a de est edt cst cdt mst mdt pst pdt bst cet cest`.split(/\s+/),
);
