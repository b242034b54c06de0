import { Notice } from '@/components/Notice';

export const OfflineNotice = () => <Notice kind="warning" text="Needs a connection" />;
