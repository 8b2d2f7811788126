import { auth } from './auth';
import { card } from './card';
import { common } from './common';
import { coupons } from './coupons';
import { errors } from './errors';
import { home } from './home';
import { lists } from './lists';
import { loyalty } from './loyalty';
import { notifications } from './notifications';
import { offers } from './offers';
import { recipes } from './recipes';
import { savings } from './savings';
import { settings } from './settings';

export const en = {
  auth,
  card,
  common,
  coupons,
  errors,
  home,
  lists,
  loyalty,
  notifications,
  offers,
  recipes,
  savings,
  settings,
} as const;
