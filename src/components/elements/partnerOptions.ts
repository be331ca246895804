import { PARTNER_LABELS } from '../../domain/program/labels';
import { PARTNERS } from '../../domain/program/types';

export const PARTNER_OPTIONS = PARTNERS.map((partner) => ({ value: partner, label: PARTNER_LABELS[partner] }));
