export { UnknownRouteRedirect as default } from '../features/launch/UnknownRouteRedirect';
