export const useIncomingLinks = (): void => {}
