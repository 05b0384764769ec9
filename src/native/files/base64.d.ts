/** Hermes has it, but React Native's types do not declare it. */
declare function atob(data: string): string;
