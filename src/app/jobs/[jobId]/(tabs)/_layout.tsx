export { JobTabsLayout as default } from '../../../../features/jobs/JobTabsLayout';
