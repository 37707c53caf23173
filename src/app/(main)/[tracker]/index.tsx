export { TrackerListRoute as default } from '@/tracker/tracker-routes';
