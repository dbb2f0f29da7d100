import { Image } from 'react-native';
import mark from '../../../assets/favicon.png';

export const Logo = ({ size }) => <Image aria-hidden alt="" source={mark} style={{ width: size, height: size }} />;
