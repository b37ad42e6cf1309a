import { readAllText } from '../../../support/sourceFiles';

export function countRecordFormats() {
  return readAllText('src', /\.tsx?$/).match(/const \w+: RecordFormat</g)!
    .length;
}
