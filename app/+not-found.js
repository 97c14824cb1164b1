import { MissingPage } from '../components/navigation/MissingPage';

export default function NotFoundRoute() {
  return <MissingPage />;
}
