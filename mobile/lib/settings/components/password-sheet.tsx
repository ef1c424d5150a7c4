import { endpoints } from '@gallery/api';
import type { ReactElement } from 'react';
import { Field, passwordInput } from '@/components/ui/field';
import { FormBody } from '@/components/ui/form-sheet';
import { Sheet, type SheetProps } from '@/components/ui/sheet';
import { showToast } from '@/components/ui/toast';
import { useForm } from '@/hooks/use-form';
import { api } from '@/services/api';

function PasswordForm({ onDone }: { onDone(): void }): ReactElement {
    const form = useForm(
        endpoints.accounts.changePassword.input,
        { currentPassword: '', password: '' },
        async (passwords) => {
            await api.accounts.changePassword(passwords);
            showToast('Password changed');
            onDone();
        }
    );
    return (
        <FormBody form={form} action="Save">
            <Field
                label="Current password"
                {...passwordInput('current')}
                {...form.field('currentPassword')}
            />
            <Field label="New password" {...passwordInput('new')} {...form.field('password')} />
        </FormBody>
    );
}

export function PasswordSheet(sheet: Pick<SheetProps, 'isOpen' | 'onClose'>): ReactElement {
    return (
        <Sheet
            {...sheet}
            title="Change password"
            explanation="Your other devices will be signed out."
        >
            <PasswordForm onDone={sheet.onClose} />
        </Sheet>
    );
}
