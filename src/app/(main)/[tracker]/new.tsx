export { NewEntryRoute as default } from '@/tracker/tracker-routes';
