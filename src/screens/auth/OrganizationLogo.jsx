import {Image} from 'react-native';
import IconTile from '../../components/IconTile';

const OrganizationLogo = ({profile: {logoDataUri}, size}) => {
  const shape = {width: size, height: size, borderRadius: size / 4};
  return logoDataUri ? (
    <Image
      aria-hidden
      source={{uri: logoDataUri}}
      resizeMode="contain"
      style={shape}
    />
  ) : (
    <IconTile icon="business" tone="info" size={size} />
  );
};

export default OrganizationLogo;
