import { Banner } from '@/components/Banner';
import { useStackNavigation } from '@/navigation/routes';

export function CompanyBanner() {
  const navigation = useStackNavigation();
  return (
    <Banner
      icon="briefcase"
      title="Add your company details"
      message="They appear on every quote."
      onPress={() => navigation.navigate('CompanySettings')}
    />
  );
}
