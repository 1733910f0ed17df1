import { zodResolver } from '@hookform/resolvers/zod';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { unwrapReply } from '../../../shared/api/client';
import type { Contact } from '../../../shared/api/types';
import { foldText } from '../../../shared/format/folding';
import { useSync } from '../../../shared/session/hooks';
import { queryKeys } from '../../../shared/sync/keys';
import { createSubmitHandler } from '../../../shared/ui';
import { contactFormSchema, createContactValues, type ContactValues } from '../domain/contactForm';

const SHOWN_SUGGESTION_COUNT = 3;

export interface ContactFormOptions {
  projectId: string;
  /** The contact to edit. Without it the form adds one. */
  contact?: Contact;
  /** Fills in the trade of a new contact. */
  trade?: string;
  isVisible: boolean;
  onSaved: (contact: Contact) => void;
}

export function useContactForm(options: ContactFormOptions) {
  const { projectId, contact, trade, isVisible, onSaved } = options;
  const { api, puller } = useSync();
  const form = useForm({
    resolver: zodResolver(contactFormSchema),
    defaultValues: createContactValues(contact ?? { trade }),
  });
  // Text that was typed but not saved is still there when the sheet reopens for the same contact.
  useEffect(() => form.reset(createContactValues(contact ?? { trade })), [form, contact, trade]);

  const projectParams = { path: { id: projectId } };
  const { data: suggestions = [] } = useQuery({
    queryKey: queryKeys.projectResource(projectId, 'contactSuggestions'),
    queryFn: async () =>
      (await unwrapReply(api.GET('/projects/{id}/contact-suggestions', { params: projectParams })))
        .items,
    enabled: isVisible && !contact,
    staleTime: 0,
  });
  const typedName = foldText(useWatch({ control: form.control, name: 'name' }).trim());

  function saveContact(body: ContactValues) {
    return unwrapReply(
      contact
        ? api.PATCH('/contacts/{id}', { params: { path: { id: contact.id } }, body })
        : api.POST('/projects/{id}/contacts', { params: projectParams, body }),
    );
  }

  return {
    form,
    /** People from other projects whose name or trade holds the typed name. */
    suggestions: suggestions
      .filter(({ name }) => !contact && foldText(name) !== typedName)
      .filter(person => foldText(`${person.name} ${person.trade ?? ''}`).includes(typedName))
      .slice(0, SHOWN_SUGGESTION_COUNT),
    submit: createSubmitHandler(form, async values => {
      const savedContact = await saveContact(values);
      await puller.handleProjectEvent(projectId);
      onSaved(savedContact);
      if (!contact) form.reset(createContactValues({ trade }));
    }),
  };
}
