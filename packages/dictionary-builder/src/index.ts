export { openNodeDatabase } from './nodeDatabase';
export { ensureDictionaryBuilt } from './ensureDictionaryBuilt';
export { openBuiltDictionary } from './openBuiltDictionary';
export { compileDictionary } from './compile/compileDictionary';
