import type { AppContext } from './appContext';

export interface ToastRequest {
  message: string;
  /** Adds an Undo button. */
  undo?: () => Promise<unknown>;
}

export function showToast(app: AppContext, toast: ToastRequest): void {
  app.toastStore.setState({ toast });
}

export function dismissToast(app: AppContext): void {
  app.toastStore.setState({ toast: null });
}
