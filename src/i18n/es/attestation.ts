import type { attestation as english } from '../en/attestation';
import type { Translation } from '../Translation';

export const attestation: Translation<typeof english> = {
  title: 'Qué dice el hardware',
  consent: {
    title: 'Pide una segunda opinión',
    message:
      'Un teléfono con root puede mentir sobre sí mismo. Su hardware de seguridad lleva su propio registro de cómo arrancó. Sonda le pide que firme ese registro para una clave temporal y luego borra la clave.',
    googleTitle: 'Android puede contactar con Google',
    googleMessage:
      'Para responder, Android puede pedir certificados nuevos a Google. Sonda no envía nada y solo guarda el resultado, para la auditoría.',
    action: 'Preguntar al hardware',
  },
  pending: 'Preguntando al hardware. Puede tardar hasta 30 segundos.',
  askAgain: 'Volver a preguntar',
  verdicts: {
    verified: {
      headline: 'El hardware confirma el gestor de arranque bloqueado',
      explanation:
        'El gestor de arranque está bloqueado y el teléfono arrancó con software firmado por su fabricante. Esto no dice nada de las apps instaladas.',
    },
    customKey: {
      headline: 'Bloqueado con una clave propia',
      explanation:
        'El teléfono arrancó un sistema que no es del fabricante, firmado con una clave que alguien instaló. Es lo esperado si tú elegiste ese sistema.',
    },
    bootContradiction: {
      headline: 'El hardware contradice a Android',
      explanation:
        'No coinciden en cómo arrancó este teléfono. Las herramientas que ocultan el root tienen este efecto, así que considera que el sistema está modificado.',
    },
    unlocked: {
      headline: 'El gestor de arranque no está bloqueado',
      explanation:
        'El hardware dice que cualquier software puede arrancar este teléfono, así que el sistema puede estar modificado.',
    },
    notVerified: {
      headline: 'El sistema no se verificó',
      explanation:
        'El hardware dice que el sistema actual no superó la comprobación al arrancar, así que puede estar modificado.',
    },
    patchContradiction: {
      headline: 'Los parches no coinciden',
      explanation:
        'El hardware y Android indican parches de seguridad distintos. Puede que el de Android se haya cambiado o que el fabricante no actualizara ambos.',
    },
    noBootState: {
      headline: 'El hardware no dice cómo arrancó el teléfono',
      explanation:
        'Su respuesta está bien firmada, pero no incluye nada sobre el gestor de arranque.',
    },
    software: {
      headline: 'Esta respuesta no prueba nada',
      explanation:
        'Respondió el propio software de Android, no el hardware de seguridad. Es habitual en teléfonos antiguos y emuladores.',
    },
    brokenLink: {
      headline: 'Una firma no es válida',
      explanation:
        'Puede que la respuesta se cambiara después de firmarla o que las claves del teléfono estén dañadas. No prueba nada.',
    },
    wrongChallenge: {
      headline: 'Responde a otra solicitud',
      explanation:
        'Le falta el número aleatorio que Sonda acaba de enviar, así que puede ser antigua o de otro teléfono. No prueba nada.',
    },
    attestedIssuer: {
      headline: 'La firmó la clave de una app',
      explanation:
        'Debería firmarla la clave del propio hardware. Una app puede firmar cualquier cosa, así que la respuesta no prueba nada.',
    },
    uncheckedLink: {
      headline: 'No se pudo comprobar una firma',
      explanation:
        'Este teléfono no pudo verificar todas las firmas de la respuesta, así que no prueba nada.',
    },
    foreignRoot: {
      headline: 'Sonda no conoce al firmante',
      explanation:
        'Las firmas no llevan a una clave de Google que Sonda conozca, así que no prueban nada. Es habitual en teléfonos vendidos sin las apps de Google.',
    },
    outdated: {
      headline: 'Un certificado no está vigente',
      explanation:
        'No es válido en la fecha de este teléfono, así que no prueba nada. Revisa la fecha, conéctate un rato a internet y vuelve a preguntar.',
    },
  },
  comparisonTitle: 'Comparación',
  claims: {
    isLocked: 'Gestor de arranque',
    bootState: 'Sistema al arrancar',
    patchMonth: 'Parche de seguridad',
  },
  sources: {
    hardware: 'Según el hardware',
    certificate: 'Según la respuesta',
    system: 'Según Android',
  },
  agreement: {
    same: 'Igual',
    different: 'Distinto',
    notCompared: 'Sin comparar',
    unproven: 'Sin probar',
  },
  lockState: {
    locked: 'Bloqueado',
    unlocked: 'Sin bloqueo',
  },
  bootState: {
    verified: 'Del fabricante',
    selfSigned: 'Clave propia',
    unverified: 'Sin verificar',
    failed: 'Verificación fallida',
  },
  evidence: {
    title: 'Pruebas',
    signer: 'Origen declarado',
    links: 'Firmas válidas',
    linkCount: '{{validCount}} de {{totalCount}}',
    root: 'Clave raíz',
    googleRoot: 'De Google',
    foreignRoot: 'No reconocida',
    challenge: 'Desafío aleatorio',
    challengeCorrect: 'Coincide',
    challengeWrong: 'No coincide',
  },
  securityLevel: {
    software: 'Software',
    tee: 'Zona protegida (TEE)',
    strongbox: 'Chip de seguridad (StrongBox)',
  },
  limits: {
    title: 'Lo que Sonda no puede saber',
    revocationTitle: 'Si la clave fue revocada',
    revocationMessage:
      'Google publica en internet las claves filtradas. Sonda funciona sin conexión, así que una respuesta falsificada con una de ellas pasaría aquí.',
    tamperingTitle: 'Si alguien interfirió en Sonda',
    tamperingMessage:
      'Alguien con root puede cambiar lo que muestra cualquier app, incluida esta pantalla.',
  },
  failure: {
    title: 'Sin respuesta utilizable',
    meaning: 'Esto no indica nada a favor ni en contra del teléfono.',
    reasons: {
      absent: 'Este teléfono no entregó certificados.',
      denied: 'Android rechazó la solicitud.',
      error:
        'Android no pudo crear la clave. Algunos teléfonos necesitan internet para ello y otros no pueden hacerlo.',
      timeout: 'El hardware no respondió a tiempo.',
      malformed: 'Sonda no pudo leer los certificados.',
    },
  },
};
