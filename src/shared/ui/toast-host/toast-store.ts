import { create } from "zustand";
import type { ToastContent } from "@/shared/ui/toast/Toast";

export const useToastState = create<{ content: ToastContent | null }>(() => ({ content: null }));

export const showToast = (content: ToastContent): void => useToastState.setState({ content });

export const hideToast = (): void => useToastState.setState({ content: null });
