import type { ReactNode } from "react";

export const PremiumGate = ({ children }: { children: ReactNode }) => children;
