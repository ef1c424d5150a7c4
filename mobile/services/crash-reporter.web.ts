export { noReporter as crashReporter } from './crash-reporter-types';
