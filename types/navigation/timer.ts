import type { Template } from '../records';

export type TimerParamList = {
  RunningTimer: undefined;
  Strap: undefined;
  Templates: undefined;
  /** Edits `templateId`, or creates a template that starts from `draft`. */
  TemplateForm: { templateId: string } | { draft: Omit<Template, 'id'> };
};
