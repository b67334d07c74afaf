export { openNodeDatabase } from './nodeDatabase';
export { ensureDictionaryBuilt, type BuiltDictionary } from './ensureDictionaryBuilt';
export { openBuiltDictionary } from './openBuiltDictionary';
export { compileDictionary } from './compile/compileDictionary';
