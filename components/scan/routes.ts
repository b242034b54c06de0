import { router } from 'expo-router';

export const solutionRoute = ({ id }: { id: string }) => ({ pathname: '/tools/scan/[id]', params: { id } }) as const;

export const backToScanner = () => router.dismissTo('/tools/scan');
