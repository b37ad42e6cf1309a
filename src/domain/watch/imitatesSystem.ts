import { normalizeSearchText } from '../text/normalizeSearchText';

const SYSTEM_PACKAGE_PREFIX = /^(com\.)?(android|system)\./;

// English, Spanish and Portuguese, without accents.
const SYSTEM_WORDS = new Set(
  `android google samsung system sys os framework firmware device wifi wi sync
  service services update updates updater settings
  sistema dispositivo servicio servicios servico servicos ajustes configuracion
  configuracoes actualizacion atualizacao sincronizacion sincronizacao`.split(
    /\s+/,
  ),
);

/** These words suggest the system only beside one of `SYSTEM_WORDS`. */
const GENERIC_WORDS = new Set(
  `fi ui play app core manager helper provider process internal software health
  security battery network internet phone backup accessibility admin
  seguridad seguranca bateria red rede de del do da`.split(/\s+/),
);

const CYRILLIC_AND_GREEK_HOMOGLYPHS = 'аеорсухіѕмтοι';
const LATIN_EQUIVALENTS = 'aeopcyxismtoi';
const HOMOGLYPH = new RegExp(`[${CYRILLIC_AND_GREEK_HOMOGLYPHS}]`, 'g');
/** What `sanitizeText` leaves in place of an invisible character. */
const ESCAPED_CODE_POINT = /<U\+[0-9A-F]{4}>/g;
const CAMEL_CASE_BOUNDARY = /([a-z])([A-Z])/g;
const WORD_SEPARATORS = /[\s\d._:()-]+/;

function splitWords(label: string): string[] {
  const spacedLabel = label
    .replace(ESCAPED_CODE_POINT, '')
    .replace(CAMEL_CASE_BOUNDARY, '$1 $2');
  return normalizeSearchText(spacedLabel)
    .replace(HOMOGLYPH, character =>
      LATIN_EQUIVALENTS.charAt(
        CYRILLIC_AND_GREEK_HOMOGLYPHS.indexOf(character),
      ),
    )
    .split(WORD_SEPARATORS)
    .filter(Boolean);
}

/** Whether the names of a user app imitate those of a system component. */
export function imitatesSystem(packageName: string, label: string): boolean {
  if (SYSTEM_PACKAGE_PREFIX.test(packageName)) return true;
  const words = splitWords(label);
  return (
    words.some(word => SYSTEM_WORDS.has(word)) &&
    words.every(word => SYSTEM_WORDS.has(word) || GENERIC_WORDS.has(word))
  );
}
