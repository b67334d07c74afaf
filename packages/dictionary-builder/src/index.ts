export { openNodeDatabase } from './nodeDatabase';
