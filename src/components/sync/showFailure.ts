import { messageOf } from '../../services/api';
import { toast } from '../ui';

export const showFailure = (error: unknown): void => toast({ kind: 'error', title: messageOf(error) });
