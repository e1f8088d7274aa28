import type { User } from '../../../domain';
export function UserAccess(_props: { user: User }) {
  return null;
}
