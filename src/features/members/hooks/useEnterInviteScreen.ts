import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useIncomingLinks } from '../../../shared/navigation/incomingLinks';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { findInviteToken } from '../domain/invites';

const inviteLinkSchema = z.object({
  link: z
    .string()
    .transform(findInviteToken)
    .pipe(z.string("That isn't an invite link. Copy the whole link from your invite.")),
});

export function useEnterInviteScreen() {
  const navigation = useAppNavigation();
  const incomingLinks = useIncomingLinks();
  const form = useForm({ resolver: zodResolver(inviteLinkSchema), defaultValues: { link: '' } });
  const handleSubmit = form.handleSubmit(({ link: token }) => {
    navigation.replace('Invite', { token });
    incomingLinks.setPendingLink({ type: 'invite', token });
  });
  return { form, submit: () => void handleSubmit() };
}
