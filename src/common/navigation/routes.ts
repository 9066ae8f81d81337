import { type Href, router } from 'expo-router';

type RoutePathname = Exclude<Href, string>['pathname'];

type SubpathOf<Pathname> = Pathname extends `/jobs/[jobId]/${infer Subpath}` ? Subpath : never;

/** A route under `app/jobs/[jobId]/` with no further parameter. Expo generates the route types. */
export type JobSubpath = Exclude<SubpathOf<RoutePathname>, `${string}[${string}`>;

export function getJobUrl(jobId: string, subpath?: JobSubpath): Href {
  if (!subpath) return { pathname: '/jobs/[jobId]', params: { jobId } };
  return { pathname: `/jobs/[jobId]/${subpath}`, params: { jobId } } as Href;
}

/** Goes to the previous screen, or to the first one when a link opened this screen directly. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
