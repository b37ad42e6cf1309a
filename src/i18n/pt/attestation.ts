import type { attestation as english } from '../en/attestation';
import type { Translation } from '../Translation';

export const attestation: Translation<typeof english> = {
  title: 'O que o hardware diz',
  consent: {
    title: 'Peça uma segunda opinião',
    message:
      'Um celular com root pode mentir sobre si mesmo. O hardware de segurança mantém o próprio registro de como ele iniciou. O Sonda pede que ele assine esse registro para uma chave temporária e depois apaga a chave.',
    googleTitle: 'O Android pode contatar o Google',
    googleMessage:
      'Para responder, o Android pode buscar novos certificados no Google. O Sonda não envia nada e só guarda o resultado, para a auditoria.',
    action: 'Perguntar ao hardware',
  },
  pending: 'Perguntando ao hardware. Isso pode levar até 30 segundos.',
  askAgain: 'Perguntar de novo',
  verdicts: {
    verified: {
      headline: 'O hardware confirma o bootloader bloqueado',
      explanation:
        'O bootloader está bloqueado e o celular iniciou com software assinado pelo fabricante. Isso não diz nada sobre os apps instalados.',
    },
    customKey: {
      headline: 'Bloqueado com uma chave própria',
      explanation:
        'O celular iniciou um sistema que não é o do fabricante, assinado com uma chave que alguém instalou. Isso é esperado se você escolheu esse sistema.',
    },
    bootContradiction: {
      headline: 'O hardware contradiz o Android',
      explanation:
        'Eles discordam sobre como este celular iniciou. Ferramentas que escondem o root têm esse efeito, então considere que o sistema foi modificado.',
    },
    unlocked: {
      headline: 'O bootloader não está bloqueado',
      explanation:
        'O hardware diz que qualquer software pode iniciar este celular, então o sistema pode ter sido modificado.',
    },
    notVerified: {
      headline: 'O sistema não foi verificado',
      explanation:
        'O hardware diz que o sistema atual não passou na verificação ao iniciar, então pode ter sido modificado.',
    },
    patchContradiction: {
      headline: 'Os patches são diferentes',
      explanation:
        'O hardware e o Android indicam patches de segurança diferentes. O do Android pode ter sido alterado, ou o fabricante não atualizou os dois.',
    },
    noBootState: {
      headline: 'O hardware não diz como o celular iniciou',
      explanation:
        'A resposta está bem assinada, mas não traz nada sobre o bootloader.',
    },
    software: {
      headline: 'Esta resposta não prova nada',
      explanation:
        'Quem respondeu foi o software do Android, não o hardware de segurança. Isso é comum em celulares antigos e emuladores.',
    },
    brokenLink: {
      headline: 'Uma assinatura não é válida',
      explanation:
        'A resposta pode ter sido alterada depois de assinada, ou as chaves do celular estão com defeito. Nada nela está provado.',
    },
    wrongChallenge: {
      headline: 'A resposta é de outro pedido',
      explanation:
        'Falta o número aleatório que o Sonda acabou de enviar, então ela pode ser antiga ou de outro celular. Nada nela está provado.',
    },
    attestedIssuer: {
      headline: 'A chave de um app assinou a resposta',
      explanation:
        'Ela deveria ser assinada pela chave do próprio hardware. Um app pode assinar qualquer coisa, então nada nela está provado.',
    },
    uncheckedLink: {
      headline: 'Não foi possível conferir uma assinatura',
      explanation:
        'Este celular não conseguiu verificar todas as assinaturas da resposta, então nada nela está provado.',
    },
    foreignRoot: {
      headline: 'O Sonda não conhece quem assinou',
      explanation:
        'As assinaturas não levam a uma chave do Google que o Sonda conheça, então nada está provado. Isso é comum em celulares vendidos sem os apps do Google.',
    },
    outdated: {
      headline: 'Um certificado está fora da validade',
      explanation:
        'Ele não é válido na data deste celular, então nada está provado. Confira a data, fique on-line por um tempo e pergunte de novo.',
    },
  },
  comparisonTitle: 'Lado a lado',
  claims: {
    isLocked: 'Bootloader',
    bootState: 'Sistema ao iniciar',
    patchMonth: 'Patch de segurança',
  },
  sources: {
    hardware: 'O hardware diz',
    certificate: 'A resposta alega',
    system: 'O Android diz',
  },
  agreement: {
    same: 'Igual',
    different: 'Diferente',
    notCompared: 'Sem comparação',
    unproven: 'Não provado',
  },
  lockState: {
    locked: 'Bloqueado',
    unlocked: 'Sem bloqueio',
  },
  bootState: {
    verified: 'Do fabricante',
    selfSigned: 'Chave própria',
    unverified: 'Não verificado',
    failed: 'Falhou na verificação',
  },
  evidence: {
    title: 'Evidências',
    signer: 'Origem declarada',
    links: 'Assinaturas válidas',
    linkCount: '{{validCount}} de {{totalCount}}',
    root: 'Chave raiz',
    googleRoot: 'Do Google',
    foreignRoot: 'Não reconhecida',
    challenge: 'Desafio aleatório',
    challengeCorrect: 'Confere',
    challengeWrong: 'Não confere',
  },
  securityLevel: {
    software: 'Software',
    tee: 'Área protegida (TEE)',
    strongbox: 'Chip de segurança (StrongBox)',
  },
  limits: {
    title: 'O que o Sonda não pode saber',
    revocationTitle: 'Se a chave foi revogada',
    revocationMessage:
      'O Google lista as chaves vazadas na internet. O Sonda funciona off-line, então uma resposta forjada com uma delas passaria aqui.',
    tamperingTitle: 'Se alguém interferiu no Sonda',
    tamperingMessage:
      'Alguém com root pode mudar o que qualquer app mostra, inclusive esta tela.',
  },
  failure: {
    title: 'Sem resposta utilizável',
    meaning: 'Isso não indica nada a favor nem contra o celular.',
    reasons: {
      absent: 'Este celular não forneceu certificados.',
      denied: 'O Android recusou o pedido.',
      error:
        'O Android não conseguiu criar a chave. Alguns celulares precisam de internet para isso e outros não têm esse recurso.',
      timeout: 'O hardware não respondeu a tempo.',
      malformed: 'O Sonda não conseguiu ler os certificados.',
    },
  },
};
