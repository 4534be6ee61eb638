import { memo } from 'react';
import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import { colors } from '../theme';

export type IconName = MaterialDesignIconsIconName;

type Props = { name: IconName; size?: number; color?: string };

function Icon({ name, size = 24, color = colors.ink }: Props) {
  return (
    <MaterialDesignIcons aria-hidden name={name} size={size} color={color} />
  );
}

export default memo(Icon);
