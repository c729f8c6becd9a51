export const plansSchema: string[] = [];
