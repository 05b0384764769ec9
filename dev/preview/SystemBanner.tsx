import { useEffect, useState } from 'react';
import { banners, type Banner } from './services/system';
import { getSettings } from './settings';

const VISIBLE_DURATION_MS = 20_000;

/** Shows incoming mail, notifications and what the app hands to the system, as a phone's banner does. */
export function SystemBanner(): React.JSX.Element | null {
  const [banner, setBanner] = useState<Banner | null>(null);

  useEffect(() => {
    if (!getSettings().showsBanners) {
      return undefined;
    }
    const inbox = new EventSource(`${import.meta.env.VITE_INBOX_URL}/events`);
    inbox.onmessage = event => {
      const mail: { to: string; subject: string } = JSON.parse(event.data);
      setBanner({ title: `Mail to ${mail.to}`, text: mail.subject });
    };
    const unsubscribe = banners.subscribe(setBanner);
    return () => {
      inbox.close();
      unsubscribe();
    };
  }, []);

  useEffect(() => {
    const timer = setTimeout(() => setBanner(null), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [banner]);

  function handleClick(): void {
    banner?.onPress?.();
    setBanner(null);
  }

  return (
    banner && (
      <div role="status" className="system-banner" onClick={handleClick}>
        <strong>{banner.title}</strong>
        {banner.text}
      </div>
    )
  );
}
