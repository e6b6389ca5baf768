export const TONE_CLASSES = {
  primary: 'bg-surface-variant text-primary',
  neutral: 'bg-outline-variant text-on-surface-variant',
  success: 'bg-success-container text-success',
  warning: 'bg-warning-container text-warning',
  error: 'bg-error-container text-error',
  assistance: 'bg-assistance text-on-assistance',
};
