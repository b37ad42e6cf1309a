import type { device as english } from '../en/device';
import type { Translation } from '../Translation';

export const device: Translation<typeof english> = {
  groups: {
    phone: 'Este celular',
    connections: 'Conexões',
    tools: 'Ferramentas',
  },
  tools: {
    apkExplorer: 'Inspecione um APK antes de instalar',
    noScan: 'Encontre os dispositivos no seu Wi-Fi',
    lastScan: 'Última varredura salva: {{date}}',
  },
  readFailed: 'Não foi possível ler esta categoria',
  search: {
    placeholder: 'Buscar um dado',
    emptyTitle: 'Nada corresponde a “{{query}}”',
    emptyMessage: 'Tente uma palavra mais curta, como “kernel” ou “DNS”.',
  },
  shareAll: {
    action: 'Compartilhar tudo',
    title: 'Compartilhar todas as categorias',
    message:
      'O Sonda escreve os dados como texto. Você escolhe o app que vai recebê-lo.',
    includeSensitive: 'Incluir dados que identificam você',
    sensitiveExamples:
      'Nome da rede Wi-Fi, endereços, operadora e dispositivos Bluetooth',
  },
  report: {
    title: 'Relatório do dispositivo',
    heading: 'Lido pelo Sonda em {{date}}',
    omitted_one: '({{count}} linha com dados de identificação omitida)',
    omitted_other: '({{count}} linhas com dados de identificação omitidas)',
  },
  heroUnavailable: 'O Android não forneceu este dado ao Sonda.',
};
