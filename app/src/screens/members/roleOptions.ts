import { type Role, roles } from '@domain/vocabulary';
import { enumOptions, type Option } from '../../components/ui';
import { i18next } from '../../i18n';

/** The commonest role first, each with what it allows. */
export const roleOptions = (): Option<Role>[] =>
  enumOptions('role', roles)
    .map(option => ({ ...option, detail: i18next.t(`members.roles.${option.value}`) }))
    .reverse();
