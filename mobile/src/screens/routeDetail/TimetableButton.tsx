import { useNavigation } from '@react-navigation/native';
import Table from 'lucide-react-native/icons/table-2';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button/Button';
import type { StackParamList } from '../../navigation/types';

export function TimetableButton(params: StackParamList['Timetable']): ReactElement {
  const navigation = useNavigation();
  return (
    <Button
      label="Timetable"
      icon={Table}
      variant="tonal"
      size="medium"
      onPress={() => navigation.navigate('Timetable', params)}
    />
  );
}
