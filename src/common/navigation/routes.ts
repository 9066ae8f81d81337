import { router } from 'expo-router';

/** Returns the URL of a job, or of the route at `subpath` under `app/jobs/[jobId]/`. */
export function getJobUrl(jobId: string, subpath = ''): string {
  return `/jobs/${jobId}/${subpath}`;
}

/** Goes to the previous screen, or to the first one when a link opened this screen directly. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
