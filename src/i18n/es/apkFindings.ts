import type { apkFindings as english } from '../en/apkFindings';
import type { Translation } from '../Translation';

export const apkFindings: Translation<typeof english> = {
  failedVerification: {
    title: 'La firma no es válida',
    message:
      'Android la rechaza. Es posible que el archivo se haya modificado después de firmarse.',
  },
  different: {
    title: 'Otro firmante',
    message:
      'La app instalada se firmó con otra clave, así que este archivo no puede reemplazarla. Puede venir de otra tienda o ser una imitación.',
  },
  earlierKey: {
    title: 'Una clave anterior',
    message:
      'La app instalada ya dejó atrás la clave que indica este archivo. Android no suele permitir volver a ella.',
  },
  same: {
    title: 'Mismo firmante',
    message:
      'Android confirmó que está firmado con la clave de la app instalada.',
  },
  rotated: {
    title: 'Mismo firmante, clave nueva',
    message:
      'Android confirmó que la clave de la app instalada autorizó la de este archivo.',
  },
  claimsSame: {
    title: 'Declara el mismo firmante',
    message:
      'Indica la clave de la app instalada. Android no lo ha confirmado.',
  },
  claimsRotated: {
    title: 'Declara el mismo firmante, con clave nueva',
    message:
      'Dice que la clave de la app instalada autorizó la suya. Android no lo ha confirmado.',
  },
  downgrade: {
    title: 'Más antiguo que la app instalada',
    message: 'Android no reemplaza una app por una versión anterior.',
  },
  needsNewerAndroid: {
    title: 'Necesita un Android más reciente',
    message: 'Necesita {{minSdk}} y este teléfono tiene {{deviceSdk}}.',
  },
  needsOtherProcessor: {
    title: 'Necesita otro procesador',
    message:
      'Su código está hecho para {{abis}}, que este teléfono no ejecuta.',
  },
  targetTooOld: {
    title: 'Hecho para un Android demasiado antiguo',
    message: 'Se hizo para {{targetSdk}}, que este teléfono ya no acepta.',
  },
  unsigned: {
    title: 'Sin firma',
    message: 'Android solo instala archivos firmados.',
  },
  v1SignatureOnly: {
    title: 'Un formato de firma demasiado antiguo',
    message:
      'Solo tiene una firma v1. Las apps hechas para Android 11 o posterior necesitan v2 o posterior.',
  },
  compressedResources: {
    title: 'Mal empaquetado',
    message:
      'Su resources.arsc está comprimido, algo que no se permite en apps hechas para Android 11 o posterior.',
  },
  testOnly: {
    title: 'Una compilación de prueba',
    message: 'Solo se puede instalar con herramientas de desarrollo.',
  },
  loneSplit: {
    title: 'Solo una parte de una app',
    message: 'Es un APK dividido, que no se puede instalar sin su APK base.',
  },
  missingSplits: {
    title: 'Faltan partes',
    message: 'Este APK base no se puede instalar sin sus APK divididos.',
  },
  signerUnknown: {
    title: 'Firmantes sin comparar',
    message:
      'No se pudo leer el firmante del archivo o el de la app instalada.',
  },
  permissionsUnknown: {
    title: 'Permisos sin comparar',
    message: 'No se pudieron leer los permisos de la app instalada.',
  },
  compatibilityUnknown: {
    title: 'Compatibilidad sin comprobar',
    message:
      'No se pudo leer la versión de Android o el procesador de este teléfono.',
  },
};
