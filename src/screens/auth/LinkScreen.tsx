import type { LinkPreview } from '../../../domain';
import { Button, Text } from '../../components/ui';
import { AuthFrame } from './AuthFrame';
import { resetAttempt, signInWithLink } from './signIn';

/** A personal link's web page. The link is spent only by a choice made here. */
export function LinkScreen({ name, organization, code }: LinkPreview & { code: string }) {
  return (
    <AuthFrame>
      <Text role="heading" variant="title" center>
        {name}
      </Text>
      <Text tone="muted" center>
        This link signs you in to {organization}. It works once, so choose where you will work.
      </Text>
      <Button
        label="Open in the app"
        icon="cellphone"
        onPress={() => window.location.assign(`fieldsurvey://link?code=${code}`)}
      />
      <Button label="Continue here" variant="secondary" onPress={() => signInWithLink(code)} />
      <Button label="This is not me" variant="quiet" onPress={resetAttempt} />
    </AuthFrame>
  );
}
