export { default as TaskView } from './TaskView';
