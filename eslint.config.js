import { workspaceRules } from './packages/config/eslint/index.js';

export default workspaceRules(import.meta.dirname);
