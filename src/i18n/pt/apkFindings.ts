import type { apkFindings as english } from '../en/apkFindings';
import type { Translation } from '../Translation';

export const apkFindings: Translation<typeof english> = {
  failedVerification: {
    title: 'A assinatura não é válida',
    message:
      'O Android a rejeita. O arquivo pode ter sido alterado depois de assinado.',
  },
  different: {
    title: 'Outro signatário',
    message:
      'O app instalado foi assinado com outra chave, então este arquivo não pode substituí-lo. Pode vir de outra loja ou ser uma imitação.',
  },
  earlierKey: {
    title: 'Uma chave anterior',
    message:
      'O app instalado já deixou de usar a chave que este arquivo indica. O Android costuma recusar a volta.',
  },
  same: {
    title: 'Mesmo signatário',
    message:
      'O Android confirmou que ele foi assinado com a chave do app instalado.',
  },
  rotated: {
    title: 'Mesmo signatário, chave nova',
    message:
      'O Android confirmou que a chave do app instalado autorizou a deste arquivo.',
  },
  claimsSame: {
    title: 'Declara o mesmo signatário',
    message:
      'Ele indica a chave do app instalado. O Android não confirmou isso.',
  },
  claimsRotated: {
    title: 'Declara o mesmo signatário, com chave nova',
    message:
      'Ele diz que a chave do app instalado autorizou a sua. O Android não confirmou isso.',
  },
  downgrade: {
    title: 'Mais antigo que o app instalado',
    message: 'O Android não substitui um app por uma versão anterior.',
  },
  needsNewerAndroid: {
    title: 'Precisa de um Android mais novo',
    message: 'Precisa do {{minSdk}}, e este celular tem o {{deviceSdk}}.',
  },
  needsOtherProcessor: {
    title: 'Precisa de outro processador',
    message: 'O código foi feito para {{abis}}, que este celular não executa.',
  },
  targetTooOld: {
    title: 'Feito para um Android antigo demais',
    message:
      'Foi feito para o {{targetSdk}}, que este celular não aceita mais.',
  },
  unsigned: {
    title: 'Sem assinatura',
    message: 'O Android só instala arquivos assinados.',
  },
  v1SignatureOnly: {
    title: 'Um formato de assinatura antigo demais',
    message:
      'Ele só tem uma assinatura v1. Apps feitos para o Android 11 ou posterior precisam de v2 ou posterior.',
  },
  compressedResources: {
    title: 'Empacotado incorretamente',
    message:
      'O resources.arsc está compactado, o que não é permitido em apps feitos para o Android 11 ou posterior.',
  },
  testOnly: {
    title: 'Uma versão de teste',
    message: 'Só pode ser instalada com ferramentas de desenvolvimento.',
  },
  loneSplit: {
    title: 'Só uma parte de um app',
    message: 'É um APK dividido, que não pode ser instalado sem o APK base.',
  },
  missingSplits: {
    title: 'Faltam partes',
    message: 'Este APK base não pode ser instalado sem seus APKs divididos.',
  },
  signerUnknown: {
    title: 'Signatários não comparados',
    message:
      'Não foi possível ler o signatário do arquivo ou o do app instalado.',
  },
  permissionsUnknown: {
    title: 'Permissões não comparadas',
    message: 'Não foi possível ler as permissões do app instalado.',
  },
  compatibilityUnknown: {
    title: 'Compatibilidade não verificada',
    message:
      'Não foi possível ler a versão do Android ou o processador deste celular.',
  },
};
