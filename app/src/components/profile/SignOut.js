import { useState } from 'react';
import { useSession } from '../../hooks/useSession';
import { Button, Sheet, Text } from '../common';

export function SignOut() {
  const { signOut } = useSession();
  const [isAsking, setIsAsking] = useState(false);

  return (
    <>
      <Button
        kind="soft"
        icon="log-out-outline"
        label="Sign out"
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <Sheet title="Sign out?" onClose={() => setIsAsking(false)}>
          <Text>
            Your visits, results and prescriptions will be removed from this phone. To see them
            again you will need your password and a connection.
          </Text>
          <Button label="Yes, sign out" onPress={signOut} />
        </Sheet>
      )}
    </>
  );
}
