import type { Role } from '@resort-taxi/domain/contract/route.ts';
import type { Language } from '@resort-taxi/domain/language.ts';
import type { Generated } from 'kysely';
import type { Migrations } from '../platform/tables.ts';

declare module '../platform/tables.ts' {
  interface Tables {
    users: {
      id: Generated<string>;
      role: Generated<Role>;
      isManager: Generated<boolean>;
      name: Generated<string>;
      email: string | null;
      phone: string | null;
      /** The user's own choice. */
      language: Language | null;
      deviceLanguage: Generated<Language>;
      wantsBoardingCode: Generated<boolean>;
      createdAt: Date;
      deletionRequestedAt: Date | null;
      deletedAt: Date | null;
    };
    sessions: { id: Generated<string>; userId: string; pushToken: string | null; expiresAt: Date };
    codes: {
      id: Generated<number>;
      contactHash: string;
      codeHash: string;
      sentAt: Date;
      wrongTries: Generated<number>;
      used: Generated<boolean>;
    };
  }
}

export const migrations: Migrations = {
  '001-10-accounts': `
    create table users (
      id uuid primary key default gen_random_uuid(),
      role text not null default 'rider' check (role in ('rider', 'driver', 'agent')),
      is_manager boolean not null default false check (role = 'agent' or not is_manager),
      name text not null default '',
      email text unique,
      phone text unique,
      language text,
      device_language text not null default 'en',
      wants_boarding_code boolean not null default false,
      created_at timestamptz not null,
      deletion_requested_at timestamptz,
      deleted_at timestamptz
    );
    create index on users (role) where role <> 'rider';
    create index on users (deletion_requested_at) where deletion_requested_at is not null and deleted_at is null;

    create table sessions (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users,
      push_token text unique,
      expires_at timestamptz not null
    );
    create index on sessions (user_id);

    create table codes (
      id bigint generated always as identity primary key,
      contact_hash text not null,
      code_hash text not null,
      sent_at timestamptz not null,
      wrong_tries integer not null default 0,
      used boolean not null default false
    );
    create index on codes (contact_hash, sent_at);
  `,
};
