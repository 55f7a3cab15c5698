import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { destination } from '../navigation/access.ts';
import { Leave } from '../navigation/leave.tsx';
import { useUser } from '../sync/use-session.ts';
import { CodeStep } from './code-step.tsx';
import { ContactStep } from './contact-step.tsx';

export function SignInScreen(): ReactNode {
  const user = useUser();
  const { next } = useLocalSearchParams<{ next?: string }>();
  const [contact, setContact] = useState('');
  const [isCodeSent, setCodeSent] = useState(false);

  if (user?.name) return <Leave to={destination(next, user.role)} />;
  if (user) return <Leave to="/welcome" next={next} />;
  if (isCodeSent) return <CodeStep contact={contact} onBack={() => setCodeSent(false)} />;
  return (
    <ContactStep
      contact={contact}
      onSent={(sentTo) => {
        setContact(sentTo);
        setCodeSent(true);
      }}
    />
  );
}
