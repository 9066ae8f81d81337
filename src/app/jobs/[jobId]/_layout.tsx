export { JobLayout as default } from '../../../features/jobs/JobLayout';
