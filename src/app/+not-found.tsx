export { UnknownRouteRedirect as default } from '../features/navigation/UnknownRouteRedirect';
