export { Shell as default } from './src/shell/Shell';
