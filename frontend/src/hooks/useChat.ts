import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { ChatRoom, type RoomState } from '../services/chat/room.ts';

export function useChat(challengeId: string): RoomState & { room: ChatRoom } {
  const room = useMemo(() => new ChatRoom(challengeId), [challengeId]);
  useEffect(() => {
    room.open();
    return () => room.close();
  }, [room]);
  return { ...useStore(room.store), room };
}
