export { EditEntryRoute as default } from '@/tracker/tracker-routes';
